import Screen from '../../../components/Screen';

export default function PostScreen() {
  return <Screen />;
}
