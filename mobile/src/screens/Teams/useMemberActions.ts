import type { PlayerSummary } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { useCaptainStep } from '../../hooks/useTeams';
import { confirm } from '../../store/dialogStore';
import { toast } from '../../utils/toast';

/** The two things that a captain does to a member only after a question. */
export function useMemberActions(teamId: string) {
  const { t } = useTranslation();
  const { run, pendingInput } = useCaptainStep(teamId);
  const asking =
    (step: 'transfer' | 'remove') =>
    async ({ id: userId, displayName: name }: PlayerSummary) => {
      const isSure = await confirm({
        title: t(`teams.${step}.title`, { name }),
        message: t(`teams.${step}.message`),
        confirmLabel: t(`teams.${step}.action`),
        destructive: step === 'remove',
      });
      if (isSure) run({ step, userId }, () => toast.done(t(`teams.${step}.done`, { name })));
    };
  return { transfer: asking('transfer'), remove: asking('remove'), pendingUserId: pendingInput?.userId };
}
