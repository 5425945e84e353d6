import { useOpenUrl } from '../../hooks/useOpenUrl';
import { splitLinks } from '../../utils/links';
import { Text } from './Text';

/** A member's text, with its web addresses tappable. */
export function LinkedText({
  text,
  color = 'text',
  linkColor = 'primary',
  ...props
}) {
  const openUrl = useOpenUrl();
  return (
    <Text color={color} {...props}>
      {splitLinks(text).map((part, index) =>
        part.url ? (
          <Text
            key={index}
            role="link"
            color={linkColor}
            className="underline"
            onPress={() => openUrl(part.url)}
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
