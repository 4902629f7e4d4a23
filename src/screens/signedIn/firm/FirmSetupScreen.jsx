import Screen from '../../../components/Screen';

export default function FirmSetupScreen() {
  return <Screen />;
}
