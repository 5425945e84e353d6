import { useServices } from '../../services/ServicesContext';
import { splitLinks } from '../../utils/links';
import { Text } from './Text';

/** A member's text, with its web addresses tappable. */
export function LinkedText({
  text,
  color = 'text',
  linkColor = 'primary',
  ...props
}) {
  const { sharing } = useServices();
  return (
    <Text color={color} {...props}>
      {splitLinks(text).map((part, index) =>
        part.url ? (
          <Text
            key={index}
            role="link"
            color={linkColor}
            className="underline"
            onPress={() => sharing.openUrl(part.url)}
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
