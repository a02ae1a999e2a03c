import {
  CURRENCIES,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_LIMITS,
  LISTING_STATUSES,
} from '@cuetown/contract';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FieldRow, SelectField, TextField } from '../../components/form';
import { MediaField } from '../../components/form/MediaField';
import { Note } from '../../components/ui';
import { formatPrice } from '../../utils/prices';
import { parsePrice, type ListingValues } from './listingValues';

export function ListingFields({ control }: { control: Control<ListingValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <MediaField
        control={control}
        name="media"
        label={t('listings.form.photos')}
        hint={t('listings.form.photosHint', { count: LISTING_LIMITS.photos.max })}
        limit={LISTING_LIMITS.photos.max}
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
        hint={t('common.optional')}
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
    </>
  );
}

/** The hint shows how the typed price was read. */
function PriceFields({ control }: { control: Control<ListingValues> }) {
  const { t } = useTranslation();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const { priceMinor } = parsePrice({ price, currency });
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
