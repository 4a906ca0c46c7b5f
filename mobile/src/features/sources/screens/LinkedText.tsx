import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/RuntimeContext';

import { splitAtLinks } from '../descriptionText';

/** Selectable text whose web links, such as those of video calls, open on a tap. */
export function LinkedText({ text }: { text: string }) {
  const { system } = useServices();
  return (
    <Text selectable>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color="primary"
            style={styles.link}
            onPress={() => system.openUrl(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
