import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';
import FirmName from './FirmName';

export default function Byline({ firm, caption, isOwn }) {
  return (
    <View style={styles.row}>
      <Avatar name={firm.name} isOwn={isOwn} />
      <View style={styles.text}>
        <FirmName firm={firm} />
        <Typography variant="caption" color="textSupporting">
          {caption}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
