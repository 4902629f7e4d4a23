import Typography from './Typography';

/** Renders nothing without a `message`. */
export default function FieldError({ message, style }) {
  if (!message) {
    return null;
  }
  return (
    <Typography
      role="alert"
      aria-live="polite"
      weight="bold"
      color="danger"
      style={style}
    >
      {message}
    </Typography>
  );
}
