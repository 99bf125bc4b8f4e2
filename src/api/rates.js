/** @returns {Promise<import('./schema').RatesResponse>} */
export async function fetchRates(apiClient) {
  return (await apiClient.get('/rates')).data;
}
