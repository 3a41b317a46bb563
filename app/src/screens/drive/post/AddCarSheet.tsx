import {LAYOUTS, newCarSchema, type Car, type NewCar} from '@carpool/core';
import {useAddCarMutation} from '../../../api/cars';
import {Sheet, TextField} from '../../../components';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {SubmitButton} from '../../../components/forms/SubmitButton';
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
      footer={<SubmitButton form={form} label={t('drive.car.save')} onPress={save} />}>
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
      <ChoiceField
        label={t('drive.car.layout')}
        options={LAYOUTS.map(count => ({value: count, label: t('common.seats', {count})}))}
        {...form.control('layout')}
      />
    </Sheet>
  );
}
