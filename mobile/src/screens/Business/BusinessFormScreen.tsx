import { BUSINESS_CATEGORIES, BUSINESS_LIMITS, CreateBusinessDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, SelectField, TextField } from '../../components/form';
import { VenueField } from '../../components/form/VenueField';
import { useSaveBusiness } from '../../hooks/useBusinesses';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';

export function BusinessFormScreen({ navigation, route }: ScreenProps<'BusinessForm'>) {
  const { t } = useTranslation();
  const business = route.params?.business;
  const { name = '', category = '', description = '', venue = null, contactNote = '' } = business ?? {};
  const form = useDtoForm({
    dto: CreateBusinessDto,
    defaults: { name, category, description, venue, contactNote },
    toInput: (values) => ({ ...values, venueId: values.venue?.id ?? null }),
    shownAt: { venueId: 'venue' },
    submit: useSaveBusiness(business?.id).submit,
    onSaved({ id }) {
      toast.done(t(business ? 'common.saved' : 'businesses.form.created'));
      if (business) navigation.goBack();
      else navigation.replace('BusinessProfile', { id });
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(business ? 'businesses.edit' : 'businesses.form.title')}
      form={form}
      submit={{ label: t(business ? 'common.save' : 'businesses.form.submit') }}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('businesses.form.name')}
        limit={BUSINESS_LIMITS.name.max}
      />
      <SelectField
        control={control}
        name="category"
        label={t('businesses.form.category')}
        options={BUSINESS_CATEGORIES.map((value) => ({ value, label: t(`businesses.categories.${value}`) }))}
      />
      <TextField
        control={control}
        name="description"
        kind="prose"
        label={t('businesses.form.description')}
        hint={t('common.optional')}
        limit={BUSINESS_LIMITS.description.max}
      />
      <VenueField
        control={control}
        name="venue"
        label={t('businesses.form.venue')}
        hint={t('businesses.form.venueHint')}
        clearable
      />
      <TextField
        control={control}
        name="contactNote"
        kind="prose"
        label={t('businesses.form.contactNote')}
        hint={t('businesses.form.contactHint')}
        limit={BUSINESS_LIMITS.contactNote.max}
      />
    </FormScreen>
  );
}
