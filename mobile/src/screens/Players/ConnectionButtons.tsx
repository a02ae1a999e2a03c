import type { ConnectionState, PlayerSummary } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useConnectionStep, type ConnectionStep } from '../../hooks/useConnections';
import { confirm } from '../../store/dialogStore';
import { toast } from '../../utils/toast';

/** The next steps from a pair's state, as buttons for a row. */
export function ConnectionButtons({ player, state }: { player: PlayerSummary; state: ConnectionState }) {
  const { t } = useTranslation();
  const { run, isPending, pendingInput } = useConnectionStep(player.id);
  const to = (step: ConnectionStep) => ({
    small: true,
    writes: true,
    grow: true,
    disabled: isPending,
    busy: pendingInput === step,
    onPress: () => run(step),
  });

  const acceptRequest = () =>
    run('accept', () => toast.done(t('players.connection.accepted', { name: player.displayName })));

  async function askToRemove() {
    const title = t('players.connection.removeTitle', { name: player.displayName });
    if (
      await confirm({
        title,
        message: t('players.connection.removeMessage'),
        confirmLabel: t('players.connection.remove'),
        destructive: true,
      })
    )
      run('remove');
  }

  switch (state) {
    case 'none':
      return (
        <Button
          {...to('request')}
          variant="outline"
          icon="person-add"
          label={t('players.connection.request')}
        />
      );
    case 'sent':
      return <Button {...to('remove')} variant="glass" label={t('players.connection.withdraw')} />;
    case 'connected':
      return (
        <Button
          {...to('remove')}
          variant="glass"
          icon="person-remove"
          label={t('players.connection.remove')}
          onPress={askToRemove}
        />
      );
    case 'received':
      return (
        <>
          <Button
            {...to('accept')}
            variant="outline"
            label={t('players.connection.accept')}
            onPress={acceptRequest}
          />
          <Button {...to('decline')} variant="glass" label={t('players.connection.decline')} />
        </>
      );
  }
}
