import type {Car} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useRemoveCarMutation} from '../../../api/cars';
import {Button, ConfirmDialog} from '../../../components';
import {t} from '../../../i18n';
import {carName} from '../describe';

export function RemoveCar({car, onRemoved}: {car: Car; onRemoved: () => void}) {
  const [asking, setAsking] = useState(false);
  const [removeCar, {isLoading, error, reset}] = useRemoveCarMutation();
  const label = t('drive.car.remove', {car: carName(car)});
  return (
    <>
      <Button compact variant="danger-text" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        tone="danger"
        icon="trash-can-outline"
        title={`${label}?`}
        message={t('drive.car.removeHelp')}
        confirmLabel={t('drive.car.removeConfirm')}
        loading={isLoading}
        error={error && toApiError(error).message}
        onCancel={() => {
          setAsking(false);
          reset();
        }}
        onConfirm={async () => {
          if (!(await removeCar(car.id)).error) onRemoved();
        }}
      />
    </>
  );
}
