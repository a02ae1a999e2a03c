import type { Business } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { VenueLink } from '../../components/cards/VenueLink';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Icon,
  Inline,
  RowGroup,
  SectionLabel,
  Stack,
  Text,
} from '../../components/ui';

export function BusinessIntro({ business, isMine }: { business: Business; isMine: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, category, description, venue, contactNote, owner } = business;
  const asBusiness = { business: { id, name } };
  return (
    <>
      <Stack align="center">
        <Avatar name={name} size={72} />
        <Text role="heading" variant="heading" centred>
          {name}
        </Text>
        <Inline gap={6}>
          <Icon name="storefront" size={15} tone="business" />
          <Text variant="smallStrong" tone="business">
            {category === 'other' ? t('common.business') : t(`businesses.categories.${category}`)}
          </Text>
        </Inline>
      </Stack>
      {isMine && (
        <ButtonRow>
          <Button
            small
            grow
            writes
            label={t('businesses.updates.create')}
            onPress={() => navigation.navigate('Composer', asBusiness)}
          />
          <Button
            small
            grow
            writes
            variant="outline"
            label={t('events.create')}
            onPress={() => navigation.navigate('EventForm', { ...asBusiness, venue: venue ?? undefined })}
          />
        </ButtonRow>
      )}
      {!!description && <Text>{description}</Text>}
      {venue && (
        <RowGroup>
          <VenueLink venue={venue} />
        </RowGroup>
      )}
      {!!(contactNote || owner) && (
        <Stack>
          <SectionLabel>{t('businesses.contact')}</SectionLabel>
          <Card>
            {!!contactNote && <Text selectable>{contactNote}</Text>}
            {owner && <Byline of={owner} note={t('businesses.owner')} />}
          </Card>
        </Stack>
      )}
    </>
  );
}
