import { Text } from 'react-native';

import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { splitByMatches } from '../../../utils/searchText';

export default function HighlightedText({
  text,
  searchText,
  ...typographyProps
}) {
  const styles = useStyles();

  return (
    <Typography {...typographyProps}>
      {splitByMatches(text, searchText).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Typography>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { borderRadius: spacing.xs, backgroundColor: colors.brandHighlight },
}));
