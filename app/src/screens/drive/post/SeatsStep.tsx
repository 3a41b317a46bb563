import type {Car} from '@carpool/core';
import {useState} from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FieldError,
  OptionSheet,
  PickerField,
  QueryState,
  Skeleton,
  Stack,
} from '../../../components';
import {t} from '../../../i18n';
import {carName} from '../describe';
import {LuggageField} from '../LuggageField';
import {SeatBlocker} from '../SeatBlocker';
import {AddCarSheet} from './AddCarSheet';
import {Anchor} from './ProblemScroll';
import {RemoveCar} from './RemoveCar';
import type {Posting} from './usePosting';

export function SeatsStep({draft, garage, car, refused, edit}: Posting) {
  const [sheet, setSheet] = useState<'choose' | 'add'>();
  const close = () => setSheet(undefined);
  const cars = garage.data?.cars ?? [];
  // A seat's number means another place in a car of another size.
  const choose = (chosen?: Car) =>
    edit({
      carId: chosen?.id,
      blockedSeats: chosen?.layout === car?.layout ? draft.blockedSeats : [],
    });

  return (
    <>
      {car && draft.carId && draft.carId !== car.id && !garage.isFetching && (
        <Banner tone="warning" message={t('drive.car.replaced', {car: carName(car)})} />
      )}
      <Anchor field="carId">
        {car ? (
          <PickerField
            icon="car-outline"
            label={t('drive.car.label')}
            value={carName(car)}
            error={refused.fields.carId}
            onPress={() => setSheet('choose')}
          />
        ) : (
          <Stack gap="sm">
            <FieldError>{refused.fields.carId}</FieldError>
            <QueryState query={garage} skeleton={<Skeleton height={320} />}>
              {() => (
                <Card dashed>
                  <EmptyState
                    icon="car-outline"
                    title={t('drive.car.none')}
                    message={t('drive.car.addHelp')}
                    action={{label: t('drive.car.add'), onPress: () => setSheet('add')}}
                  />
                </Card>
              )}
            </QueryState>
          </Stack>
        )}
      </Anchor>
      {car && (
        <Anchor field="blockedSeats">
          <Card>
            <SeatBlocker
              layout={car.layout}
              blockedSeats={draft.blockedSeats}
              error={refused.fields.blockedSeats}
              onChange={blockedSeats => edit({blockedSeats})}
            />
          </Card>
        </Anchor>
      )}
      {car && <LuggageField value={draft.luggage} onChange={luggage => edit({luggage})} />}
      <OptionSheet
        visible={sheet === 'choose'}
        onClose={close}
        title={t('drive.car.label')}
        value={car?.id}
        options={cars.map(each => ({
          value: each.id,
          label: carName(each),
          detail: [t('drive.car.size', {count: each.layout}), each.plate]
            .filter(Boolean)
            .join(' · '),
        }))}
        onSelect={carId => choose(cars.find(({id}) => id === carId))}
        footer={
          <Stack gap="sm">
            <Button
              variant="outline"
              icon="plus"
              label={t('drive.car.addAnother')}
              onPress={() => setSheet('add')}
            />
            {car && (
              <RemoveCar
                car={car}
                onRemoved={() => {
                  close();
                  choose(cars.find(({id}) => id !== car.id));
                }}
              />
            )}
          </Stack>
        }
      />
      <AddCarSheet visible={sheet === 'add'} onClose={close} onAdded={choose} />
    </>
  );
}
