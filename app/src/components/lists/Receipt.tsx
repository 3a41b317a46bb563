import {Divider, Row, Stack} from '../basics/layout';
import {Text} from '../basics/Text';

interface ReceiptLine {
  label: string;
  value: string;
}

export function ReceiptRow({label, value, total}: ReceiptLine & {total?: boolean}) {
  return (
    <Row accessible wrap gap="xs">
      <Text variant={total ? 'subheading' : 'body'} color={total ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={total ? 'total' : 'bodyStrong'}
        color={total ? 'money' : 'text'}
        align="right"
        tabular
        style={{flexGrow: 1}}>
        {value}
      </Text>
    </Row>
  );
}

export function Receipt({rows, total}: {rows: readonly ReceiptLine[]; total?: ReceiptLine}) {
  return (
    <Stack>
      {rows.map(row => (
        <ReceiptRow key={row.label} {...row} />
      ))}
      {total && rows.length > 0 && <Divider dashed />}
      {total && <ReceiptRow total {...total} />}
    </Stack>
  );
}
