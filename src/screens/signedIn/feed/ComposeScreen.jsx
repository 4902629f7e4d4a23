import Screen from '../../../components/Screen';

export default function ComposeScreen() {
  return <Screen />;
}
