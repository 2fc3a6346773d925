import { useTranslation } from 'react-i18next';
import { DATE_ORDERS, type DateOrder, parseDate } from '@/domain/import/csv/csvDates';
import { formatDate } from '@/i18n/format';
import { MessageView } from '../ui/MessageView';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

interface DateOrderQuestionProps {
  ambiguousDate: string;
  onAnswer(order: DateOrder): void;
}

export function DateOrderQuestion({ ambiguousDate, onAnswer }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="calendar-outline"
      title={t('imports.dateOrderTitle', { date: ambiguousDate })}
      message={t('imports.dateOrderMessage')}
    >
      <RowGroup>
        {DATE_ORDERS.map((order) => {
          const date = parseDate(ambiguousDate, order);
          const orderName = t(`imports.dateOrders.${order}`);
          return (
            <Row
              key={order}
              label={
                date
                  ? formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' })
                  : orderName
              }
              description={date ? orderName : undefined}
              onPress={() => onAnswer(order)}
            />
          );
        })}
      </RowGroup>
    </MessageView>
  );
}
