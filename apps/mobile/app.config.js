module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A production build needs API_URL to be an https:// address, not "${apiUrl}"`);
  }
  return { ...config, extra: { apiUrl: apiUrl.replace(/\/+$/, '') } };
};
