// Writes handled errors to the device log. Nothing leaves the phone.
export const logger = {
  logError: (message, error) => console.warn(message, error),
};
