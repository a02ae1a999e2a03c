import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/cards/ContactRow';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { RowGroup, Stack, Text } from '../../components/ui';
import { useLegalDocument } from '../../hooks/useAuth';
import type { ScreenProps } from '../../utils/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  return (
    <Screen title={t(`auth.legal.${name}`)}>
      <Loaded query={useLegalDocument(name)}>
        {({ sections, contactEmail }) => (
          <Scroll>
            {sections.map(({ heading, text }) => (
              <Stack key={heading} gap="xs">
                <Text role="heading" variant="subheading">
                  {heading}
                </Text>
                <Text tone="muted">{text}</Text>
              </Stack>
            ))}
            <RowGroup>
              <ContactRow address={contactEmail} />
            </RowGroup>
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
