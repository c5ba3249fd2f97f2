type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Requests a permission only when it is missing. On Android every request pauses and resumes the
 * activity, prompt or not, so a request made on resume would repeat without end.
 */
export async function ensurePermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Promise<boolean> {
  return (await getPermission()).granted || (await requestPermission()).granted;
}
