import { useNavigation } from '@react-navigation/native';

import { IconCircle, ListRow, Tag } from '../../components/ui';
import { useIsPaidPlan } from '../../hooks/useIsPaidPlan';
import { useOpenTicketCount } from '../../hooks/useOpenTicketCount';
import { useTranslation, type Translate } from '../../locales';

function describeTickets(t: Translate, count: number | undefined): string {
  if (count === undefined) return t('hostel.maintenance.hint');
  if (count === 0) return t('hostel.maintenance.nothingToFix');
  return t('hostel.maintenance.ticketCount', { count });
}

export function MaintenanceRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaidPlan = useIsPaidPlan();
  const ticketCount = useOpenTicketCount();
  const title = t('maintenance.title');
  const subtitle = describeTickets(t, ticketCount);
  const paidMark = !isPaidPlan && {
    trailing: <Tag tone="primary" icon="lock-closed" label={t('common.plans.pro')} />,
    'aria-label': [title, subtitle, t('hostel.maintenance.paid')].join(', '),
  };

  return (
    <ListRow
      leading={<IconCircle icon="construct-outline" tone={ticketCount ? 'danger' : 'primary'} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Maintenance')}
      {...paidMark}
    />
  );
}
