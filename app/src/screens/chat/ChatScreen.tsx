import {Screen} from '../../components';

export function ChatScreen() {
  return <Screen title="Chat" />;
}
