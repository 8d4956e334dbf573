import Copy from '@lucide/icons/icons/copy';
import { inviteSchema, type Invite } from '@trm/domain/members/schemas';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/toast';
import { useIsOffline } from '../sync/client';
import { useOnlineWrite } from '../sync/server-data';
import { formatRoles } from './RolesField';

export function InviteRow({ invite: { id, email, code, roles, expiresAt } }: { invite: Invite }): ReactNode {
  const now = useNow();
  const showToast = useShowToast();
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const expiry = expiresAt <= now ? 'Expired' : `Expires ${formatInstant(expiresAt, now)}`;

  return (
    <ListRow title={email} subtitle={`${formatRoles(roles)} · ${expiry}`}>
      <Row wrap role="group" aria-label={`Invite for ${email}`}>
        <Text selectable variant="titleLarge" style={styles.code}>
          {code}
        </Text>
        <IconButton
          label="Copy code"
          icon={Copy}
          onPress={() => void setStringAsync(code).then(() => showToast('Code copied'))}
        />
        <Button variant="text" label="Revoke" disabled={isOffline} onPress={() => setIsConfirming(true)} />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Revoke this invite?"
          message={`${email} will no longer be able to join with this code.`}
          confirmLabel="Revoke"
          onConfirm={() => writeOnline({ method: 'DELETE', path: `/invites/${id}`, schema: inviteSchema })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ code: { flexGrow: 1, letterSpacing: 2 } });
