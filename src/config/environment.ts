export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');
  return apiUrl;
}

export function getLegalUrls(): { termsUrl?: string; privacyUrl?: string } {
  return {
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
}
