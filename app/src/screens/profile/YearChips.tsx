import {YEARS, type Year} from '@carpool/core';
import {Chip, Row} from '../../components';
import {yearLabel} from '../../components/person/facts';
import {t} from '../../i18n';

export function YearChips({value, onChange}: {value: Year; onChange: (year: Year) => void}) {
  return (
    <Row wrap role="radiogroup" aria-label={t('profile.edit.year')}>
      {YEARS.map(year => (
        <Chip
          key={year}
          label={yearLabel({year})}
          selected={year === value}
          onPress={() => onChange(year)}
        />
      ))}
    </Row>
  );
}
