import {OptionList, type OptionListProps} from '../buttons/OptionList';
import {Sheet, type SheetProps} from './Sheet';

type Props<Value> = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'footer'> &
  Omit<OptionListProps<Value>, 'label'>;

/** One choice from a short list. Choosing closes it. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheet
}: Props<Value>) {
  function choose(chosen: Value) {
    sheet.onClose();
    onSelect(chosen);
  }
  return (
    <Sheet {...sheet}>
      <OptionList label={sheet.title} options={options} value={value} onSelect={choose} />
    </Sheet>
  );
}
