import type { VenueSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../ui';

/** A row that opens a venue. */
export function VenueLink({ venue: { id, name, address } }: { venue: VenueSummary }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="location"
      label={name}
      note={address}
      onPress={() => navigation.navigate('VenueDetail', { id })}
    />
  );
}
