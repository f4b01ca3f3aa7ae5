import { companionOf, importFields } from '@event-sales/core/imports';
import { t } from '@event-sales/core/language';
import { zoneNames } from '@event-sales/core/time';
import { useState } from 'react';

import { Icon, Row, RowGroup } from '../../../components';

const withEveryZone = (likely) =>
  [...new Set([...likely.map(({ value }) => value), ...zoneNames()])].map((value) => ({
    value,
    label: value,
  }));

/** How the file was read: each choice and each column, to be changed with a tap. */
const Reading = ({ record: { choices, columns, mapping, samples }, disabled, ...controls }) => {
  const { answer, mapColumn, pick } = controls;
  const [showsColumns, setShowsColumns] = useState(false);
  if (columns.length === 0) return null;

  const valuesOf = (header) => samples[header].join(' · ');
  const headers = [
    { value: null, label: t('None|of the columns') },
    ...columns.map((header) => ({ value: header, label: header, detail: valuesOf(header) })),
  ];
  const fields = Object.keys(importFields);
  const used = fields.filter((field) => mapping[field]);
  const unused = fields.filter(
    (field) => !mapping[field] && (!companionOf[field] || mapping[companionOf[field]]),
  );
  const row = (key, subtitle, picker) => (
    <Row
      key={key}
      title={picker.title}
      subtitle={subtitle}
      disabled={disabled}
      onPress={() => pick(picker)}
    />
  );

  return (
    <RowGroup title={t('How it was read')}>
      {choices
        .filter(({ id }) => id !== 'problems')
        .map(({ id, label, options, answer: value }) =>
          row(id, options.find((option) => option.value === value).label, {
            title: label,
            options: id === 'timezone' ? withEveryZone(options) : options,
            value,
            onChange: (chosen) => answer(id, chosen),
          }),
        )}
      <Row
        title={t('Columns')}
        subtitle={t('{count, number} of {total, number} are used. No other is stored.', {
          count: used.length,
          total: columns.length,
        })}
        aria-expanded={showsColumns}
        chevron={false}
        right={<Icon name={showsColumns ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />}
        onPress={() => setShowsColumns(!showsColumns)}
      />
      {showsColumns &&
        [...used, ...unused].map((field) =>
          row(
            `column.${field}`,
            mapping[field]
              ? `${mapping[field]}: ${valuesOf(mapping[field])}`
              : t('None|of the columns'),
            {
              title: importFields[field],
              options: headers,
              value: mapping[field],
              onChange: (header) => mapColumn(field, header),
            },
          ),
        )}
    </RowGroup>
  );
};

export default Reading;
