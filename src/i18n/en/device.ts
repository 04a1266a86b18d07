export const device = {
  dateTimePicker: { date: 'Choose a day', time: 'Choose a time' },
  photos: {
    add: 'Add a photo',
    camera: 'Take a photo',
    gallery: 'Choose from gallery',
    remove: 'Remove photo',
    cameraFallback: {
      denied: 'Camera access is off, so we opened your gallery.',
      unavailable: "The camera isn't available, so we opened your gallery.",
    },
    galleryDenied: {
      title: 'Allow access to your photos',
      message: "Komshu can't open your gallery. You can allow it in Settings.",
    },
    galleryUnavailable: "We couldn't open your gallery. Please try again.",
    unreadable: "We couldn't use that photo. Try another one.",
  },
};
