export const media = {
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose from library',
  cameraDenied: "Cuetown may not use the camera. Allow it in your phone's settings, or choose a photo.",
  unreadable: 'This photo could not be prepared, so it was not uploaded. Try another.',
  openPhoto: 'Open photo {{number}} of {{total}}',
  photoOf: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
} as const;
