import {
  CreateReportDto,
  REPORT_LIMITS,
  reportReasonsFor,
  type Report,
  type ReportTargetKind,
} from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Screen, Scroll } from '../../components/layout';
import { Button, EmptyState, Note, Stack, Text } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useSendReport } from '../../hooks/useReports';
import { isGone } from '../../utils/failure';
import type { ScreenProps } from '../../utils/routes';
import { ReasonField } from './ReasonField';

const KINDS_WITH_AUTHOR: ReportTargetKind[] = ['post', 'comment', 'listing', 'message'];

export function ReportScreen({ navigation, route: { params: target } }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const [sent, setSent] = useState<Report>();
  const form = useDtoForm({
    dto: CreateReportDto,
    defaults: { reason: '', note: '' },
    toInput: (values) => ({ ...target, ...values }),
    submit: useSendReport().submit,
    onSaved: (report) => setSent(report),
  });
  const title = t(`reports.titles.${target.targetKind}`);

  if (sent) {
    return (
      <Screen title={title} footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <Scroll>
          <Stack role="status" grow justify="center">
            <EmptyState
              icon="shield-checkmark"
              title={t('reports.sent.title')}
              text={t(sent.targetKind === 'venue' ? 'reports.sent.venueText' : 'reports.sent.text')}
            />
          </Stack>
          {sent.reason === 'abuse' && <Note tone="warning" text={t('reports.sent.danger')} />}
        </Scroll>
      </Screen>
    );
  }

  const isContentDeleted = isGone(form.failure) && KINDS_WITH_AUTHOR.includes(target.targetKind);
  return (
    <FormScreen
      title={title}
      form={form}
      submit={{ label: t('reports.send') }}
      footer={
        isContentDeleted && (
          <Text variant="caption" tone="muted" centred>
            {t('reports.reportAuthor')}
          </Text>
        )
      }
    >
      {target.targetKind === 'message' && <Note text={t('reports.messageContext')} />}
      <ReasonField
        control={form.control}
        name="reason"
        label={t('reports.reason')}
        reasons={reportReasonsFor(target.targetKind)}
      />
      <TextField
        control={form.control}
        name="note"
        kind="prose"
        label={t('reports.note')}
        hint={t('reports.noteHint')}
        limit={REPORT_LIMITS.note.max}
      />
    </FormScreen>
  );
}
