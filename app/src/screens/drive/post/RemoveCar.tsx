import type {Car} from '@carpool/core';
import {useRemoveCarMutation} from '../../../api/cars';
import {ConfirmButton} from '../../../components';
import {t} from '../../../i18n';
import {carName} from '../describe';

export function RemoveCar({car, onRemoved}: {car: Car; onRemoved: () => void}) {
  const [removeCar] = useRemoveCarMutation();
  const label = t('drive.car.remove', {car: carName(car)});

  return (
    <ConfirmButton
      button={{compact: true, variant: 'danger-text', label}}
      tone="danger"
      icon="trash-can-outline"
      title={`${label}?`}
      message={t('drive.car.removeHelp')}
      confirmLabel={t('drive.car.removeConfirm')}
      onConfirm={() => removeCar(car.id).unwrap().then(onRemoved)}
    />
  );
}
