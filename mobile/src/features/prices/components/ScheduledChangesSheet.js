import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatMoney, parsePrice } from '@event-sales/core/money';
import { fromWallClock } from '@event-sales/core/time';
import {
  DateTimeField,
  EventStateNote,
  QueryView,
  RowGroup,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSubmitForm,
} from '../../../components';
import { usePriceChanges, useSchedulePriceMutation } from '../pricesApi';
import { priceChangeSchema } from '../schemas';
import PriceChangeRow from './PriceChangeRow';

const ScheduledChangesSheet = ({ event, type, ...sheet }) => {
  const changes = usePriceChanges(type.id, { skip: !sheet.visible });
  const [schedule] = useSchedulePriceMutation();
  const isOver = salesAreOver(event);
  const form = useSubmitForm({
    schema: priceChangeSchema(event),
    defaultValues: { newPriceCents: '', effectiveAt: '' },
    onSubmit: async (typed) => {
      await schedule({
        typeId: type.id,
        newPriceCents: parsePrice(typed.newPriceCents, event).cents,
        effectiveAt: fromWallClock(typed.effectiveAt, event.timezone).instant,
      }).unwrap();
      form.reset();
      toast(t('Change scheduled'));
    },
  });

  return (
    <Sheet title={t('Scheduled changes')} dirty={form.dirty} {...sheet}>
      <Text variant="strong">
        {t('{name} · {price} now', { name: type.name, price: formatMoney(type.priceCents, event) })}
      </Text>
      <QueryView query={changes} skeleton={[56]}>
        {({ items }) =>
          items.length ? (
            <RowGroup>
              {items.map((change) => (
                <PriceChangeRow key={change.id} change={change} event={event} />
              ))}
            </RowGroup>
          ) : (
            <Text tone="muted">
              {isOver ? t('No change was scheduled.') : t('No changes yet. Schedule one below.')}
            </Text>
          )
        }
      </QueryView>
      {isOver ? (
        <EventStateNote event={event} />
      ) : (
        <>
          <TextField
            form={form}
            name="newPriceCents"
            label={t('New price ({currency})', { currency: event.currency })}
            kind="price"
          />
          <DateTimeField
            form={form}
            name="effectiveAt"
            label={t('Takes effect')}
            hint={t("In the event's time zone, {zone}", { zone: event.timezone })}
          />
          <SubmitButton form={form} label={t('Schedule change')} />
        </>
      )}
    </Sheet>
  );
};

export default ScheduledChangesSheet;
