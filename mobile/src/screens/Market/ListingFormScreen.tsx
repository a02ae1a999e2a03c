import {
  CreateListingDto,
  CURRENCIES,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_LIMITS,
  LISTING_STATUSES,
  readPrice,
  writePrice,
  type Listing,
} from '@cuetown/contract';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FieldRow, FormScreen, SelectField, TextField } from '../../components/form';
import { MediaField } from '../../components/form/MediaField';
import { Note } from '../../components/ui';
import { useClientId } from '../../hooks/useClientId';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useCreateListing, useEditListing } from '../../hooks/useListings';
import { addressOf, useUploads, type FormMedia } from '../../hooks/useUploads';
import { formatPrice, phoneCurrency, phoneDecimalMark } from '../../utils/prices';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';

const valuesOf = (listing?: Listing) => ({
  photos: (listing?.photos ?? []) as FormMedia[],
  title: listing?.title ?? '',
  category: listing?.category ?? '',
  condition: listing?.condition ?? '',
  price: listing ? writePrice(listing.priceMinor, listing.currency, phoneDecimalMark()) : '',
  currency: listing?.currency ?? phoneCurrency(),
  description: listing?.description ?? '',
  status: listing?.status ?? 'active',
});

type Values = ReturnType<typeof valuesOf>;

const priceIn = ({ price, currency }: Pick<Values, 'price' | 'currency'>) =>
  readPrice(price, currency, phoneDecimalMark());

export function ListingFormScreen({ navigation, route }: ScreenProps<'ListingForm'>) {
  const { t } = useTranslation();
  const listing = route.params?.listing;
  const clientId = useClientId();
  const create = useCreateListing();
  const edit = useEditListing();
  const uploads = useUploads();
  const [isPreparing, setIsPreparing] = useState(false);
  const save = (dto: CreateListingDto) =>
    listing ? edit.submit({ ...dto, id: listing.id }) : create.submit({ ...dto, clientId });
  const form = useDtoForm({
    dto: CreateListingDto,
    defaults: valuesOf(listing),
    check: (values) => ({ price: priceIn(values).fault }),
    toInput: (values) => ({
      ...values,
      priceMinor: priceIn(values).priceMinor,
      photos: values.photos.map(addressOf),
    }),
    shownAt: { priceMinor: 'price' },
    submit: (dto, { photos }) => uploads.sendWith(photos, (urls) => save({ ...dto, photos: urls })),
    onSaved({ id }) {
      toast.done(t(listing ? 'common.saved' : 'listings.form.published'));
      if (listing) navigation.goBack();
      else navigation.replace('ListingDetail', { id });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(listing ? 'listings.edit' : 'listings.form.title')}
      form={form}
      submit={{ label: t(listing ? 'common.save' : 'listings.form.publish'), disabled: isPreparing }}
    >
      <MediaField
        control={control}
        name="photos"
        label={t('listings.form.photos')}
        hint={t('listings.form.photosHint', { count: LISTING_LIMITS.photos.max })}
        limit={LISTING_LIMITS.photos.max}
        progress={uploads.progress}
        onPreparing={setIsPreparing}
      />
      <TextField
        control={control}
        name="title"
        label={t('listings.form.name')}
        limit={LISTING_LIMITS.title.max}
      />
      <SelectField
        control={control}
        name="category"
        label={t('listings.category')}
        options={LISTING_CATEGORIES.map((value) => ({ value, label: t(`listings.categories.${value}`) }))}
      />
      <ChipsField
        control={control}
        name="condition"
        label={t('listings.form.condition')}
        options={LISTING_CONDITIONS.map((value) => ({ value, label: t(`listings.conditions.${value}`) }))}
      />
      <PriceFields control={control} />
      <TextField
        control={control}
        name="description"
        kind="prose"
        label={t('listings.form.description')}
        limit={LISTING_LIMITS.description.max}
      />
      <ChipsField
        control={control}
        name="status"
        label={t('listings.form.status')}
        hint={t('listings.offMarket')}
        options={LISTING_STATUSES.map((value) => ({ value, label: t(`listings.statuses.${value}`) }))}
      />
      <Note text={t('listings.form.area')} />
    </FormScreen>
  );
}

/** The hint shows how the typed price was read. */
function PriceFields({ control }: { control: Control<Values> }) {
  const { t } = useTranslation();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const { priceMinor } = priceIn({ price, currency });
  const hint =
    priceMinor === undefined
      ? undefined
      : t('listings.form.priceHint', { price: formatPrice({ priceMinor, currency }) });
  return (
    <FieldRow>
      <TextField control={control} name="price" kind="decimal" label={t('listings.form.price')} hint={hint} />
      <SelectField
        control={control}
        name="currency"
        label={t('listings.form.currency')}
        options={CURRENCIES.map((code) => ({ value: code, label: code }))}
      />
    </FieldRow>
  );
}
