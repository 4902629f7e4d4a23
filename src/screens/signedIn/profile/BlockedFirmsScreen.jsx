import Screen from '../../../components/Screen';

export default function BlockedFirmsScreen() {
  return <Screen />;
}
