import { declaredFields } from '@cuetown/contract';
import type { INestApplication } from '@nestjs/common';
import { ApiProperty, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function serveApiDocs(app: INestApplication): void {
  for (const { target, name, schema, required } of declaredFields)
    ApiProperty({ ...schema, required })(target, name);
  const about = new DocumentBuilder()
    .setTitle('Cuetown API')
    .setDescription(
      'A list returns `{items, nextCursor}`. An error is `{statusCode, code, message, fields?}`.',
    )
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, about), { raw: ['json'] });
}
