import type { Venue } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted, formatMetres } from '../../utils/format';
import { describeConfirmation, describeOpening, describeSize, describeTables } from '../../utils/venueText';
import { CardButton, GameTags, Icon, Inline, Stack, Text, type ActionProps } from '../ui';
import { CardTitle } from './CardLayout';

interface Props extends Pick<ActionProps, 'style'> {
  venue: Venue;
  metres?: number;
}

/** What players judge a room by: how far it is, whether it is open, its tables and its price. */
export function VenueCard({ venue, metres, style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = metres !== undefined && formatMetres(metres);
  const size = describeSize(venue);
  const opening = describeOpening(venue);
  const offer = dotted(describeTables(venue), venue.rateNote);
  const confirmation = venue.confirmedAt && describeConfirmation(venue);
  const games = venue.gameTypes.map((game) => t(`common.games.${game}`));
  return (
    <CardButton
      label={dotted(venue.name, distance, size, opening?.text, ...games, offer, confirmation)}
      onPress={() => navigation.navigate('VenueDetail', { id: venue.id })}
      style={style}
    >
      <Stack gap={0}>
        <CardTitle variant="subheading" title={venue.name} figure={distance} />
        <Text variant="small" tone="muted">
          {size}
          {opening && ' · '}
          {opening && (
            <Text variant="small" tone={opening.isOpen ? 'accent' : 'warning'}>
              {opening.text}
            </Text>
          )}
        </Text>
      </Stack>
      <GameTags games={venue.gameTypes} />
      {!!offer && (
        <Text variant="small" tone="muted">
          {offer}
        </Text>
      )}
      {!!confirmation && (
        <Inline gap="xs">
          <Icon name="checkmark-circle" size={14} tone="accent" />
          <Text variant="caption" tone="muted">
            {confirmation}
          </Text>
        </Inline>
      )}
    </CardButton>
  );
}
