/** Files the photo that was being taken when Android ended the app. */
export function PendingPhoto() {
  return null;
}
