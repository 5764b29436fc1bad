import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ticket, TicketStatus } from '../../api/tickets';
import { Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import { UpgradeExplanation } from '../../components/UpgradeExplanation';
import { useIsPaidPlan } from '../../hooks/useIsPaidPlan';
import { useTickets } from '../../hooks/useTickets';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { EditTicketSheet } from './EditTicketSheet';
import { TicketList } from './TicketList';
import { TICKET_STATUSES } from './ticketStatus';

export function MaintenanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const [editedTicket, setEditedTicket] = useState<Ticket | null>(null);
  const isPaidPlan = useIsPaidPlan();
  const tickets = useTickets(status);
  const counts = tickets.data?.pages[0]?.counts;

  const options = TICKET_STATUSES.map((value) => ({
    value,
    label: [t(`maintenance.tabs.${value}`), counts?.[value]].filter(Boolean).join(' '),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('maintenance.title')} onBack={navigation.goBack} />
      {!isPaidPlan || tickets.error?.errorCode === 'plan_required' ? (
        <UpgradeExplanation feature="maintenance" />
      ) : (
        <>
          <View style={styles.tabs}>
            <SegmentedControl options={options} value={status} onChange={setStatus} />
          </View>
          <TicketList key={status} status={status} query={tickets} onEdit={setEditedTicket} />
          {editedTicket && (
            <EditTicketSheet ticket={editedTicket} onClose={() => setEditedTicket(null)} />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
