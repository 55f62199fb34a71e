/** Returns `1 fabric` or `3 fabrics`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the key under which names that differ only in case or spacing are equal. */
export function normalizeName(text) {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}
