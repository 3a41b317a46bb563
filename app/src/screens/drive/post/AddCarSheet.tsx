import {LAYOUTS, newCarSchema, type Car, type NewCar} from '@carpool/core';
import {useAddCarMutation} from '../../../api/cars';
import {Banner, Button, Chip, Field, Row, Sheet, TextField} from '../../../components';
import {useForm} from '../../../hooks';
import {t} from '../../../i18n';

interface Props {
  visible: boolean;
  onClose: () => void;
  onAdded: (car: Car) => void;
}

const BLANK: Required<NewCar> = {model: '', color: '', plate: '', layout: 5};

/** What was typed outlives closing the sheet. */
export function AddCarSheet({visible, onClose, onAdded}: Props) {
  const form = useForm(newCarSchema, BLANK);
  const [addCar] = useAddCarMutation();
  const save = () =>
    form.submit(async car => {
      onAdded(await addCar(car).unwrap());
      form.reset(BLANK);
      onClose();
    });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('drive.car.add')}
      footer={<Button label={t('drive.car.save')} loading={form.submitting} onPress={save} />}>
      <TextField
        label={t('drive.car.model')}
        placeholder={t('drive.car.modelExample')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('model')}
      />
      <TextField
        label={t('drive.car.color')}
        placeholder={t('drive.car.colorExample')}
        autoCapitalize="words"
        {...form.field('color')}
      />
      <TextField
        label={t('drive.car.plate')}
        hint={t('drive.car.plateHelp')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('plate')}
      />
      <Field label={t('drive.car.layout')} error={form.errors.layout}>
        <Row wrap role="radiogroup" aria-label={t('drive.car.layout')}>
          {LAYOUTS.map(layout => (
            <Chip
              key={layout}
              label={t('common.seats', {count: layout})}
              selected={form.values.layout === layout}
              onPress={() => form.set('layout', layout)}
            />
          ))}
        </Row>
      </Field>
      <Banner tone="danger" message={form.formError?.message} />
    </Sheet>
  );
}
