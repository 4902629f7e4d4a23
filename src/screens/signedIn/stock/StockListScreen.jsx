import Screen from '../../../components/Screen';

export default function StockListScreen() {
  return <Screen />;
}
