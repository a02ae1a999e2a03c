import type { CreateListingDto, Listing } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { DraftFormScreen, PendingDraftScreen } from '../../components/form/DraftFormScreen';
import { UploadProgress } from '../../components/form/UploadProgress';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useInitialDraft } from '../../hooks/useDraft';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useCreateListing, useEditListing } from '../../hooks/useListings';
import { useUploads } from '../../hooks/useUploads';
import { LISTING_DRAFT_NAME } from '../../store/draftStore';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { ListingFields } from './ListingFields';
import {
  getListingValues,
  hasText,
  LISTING_VALIDATION,
  matchesRequest,
  type ListingValues,
} from './listingValues';

export function ListingFormScreen({ navigation, route }: ScreenProps<'ListingForm'>) {
  if (route.params) return <EditListingForm listing={route.params.listing} />;
  return <ListingDraftLoader onPublished={({ id }) => navigation.replace('ListingDetail', { id })} />;
}

interface NewListingProps {
  onPublished: (listing: Listing) => void;
}

function ListingDraftLoader({ onPublished }: NewListingProps) {
  const { t } = useTranslation();
  const initialValues = useInitialDraft(LISTING_DRAFT_NAME, getListingValues());
  if (!initialValues)
    return <PendingDraftScreen title={t('listings.form.title')} draftName={LISTING_DRAFT_NAME} />;
  return <NewListingForm initialValues={initialValues} onPublished={onPublished} />;
}

function NewListingForm({ initialValues, onPublished }: NewListingProps & { initialValues: ListingValues }) {
  const { t } = useTranslation();
  const createListing = useCreateListing();
  const form = useDraftForm<ListingValues, CreateListingDto, Listing>({
    ...LISTING_VALIDATION,
    draftName: LISTING_DRAFT_NAME,
    defaults: initialValues,
    hasText,
    create: (dto, photos) => createListing.submit({ ...dto, photos }),
    matchesRequest,
    getMedia: (listing) => listing.photos,
    doneText: t('listings.form.published'),
    onSaved: onPublished,
  });
  return (
    <DraftFormScreen
      title={t('listings.form.title')}
      form={form}
      submit={{ label: t('listings.form.publish') }}
    >
      <ListingFields control={form.control} />
    </DraftFormScreen>
  );
}

function EditListingForm({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const editListing = useEditListing();
  const uploads = useUploads();
  const form = useDtoForm({
    ...LISTING_VALIDATION,
    defaults: getListingValues(listing),
    submit: (dto, { media }) =>
      uploads.sendWith(media, (photos) => editListing.submit({ ...dto, photos, id: listing.id })),
    onSaved() {
      toast.done(t('common.saved'));
      closeScreen();
    },
  });
  return (
    <FormScreen
      title={t('listings.edit')}
      form={form}
      submit={{ label: t('common.save') }}
      footer={<UploadProgress fraction={uploads.progress} />}
    >
      <ListingFields control={form.control} />
    </FormScreen>
  );
}
