export function PreviewDatePicker({ label, value, onChange }) {
  function handleChange({ target }) {
    if (target.value) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={handleChange}
    />
  );
}
