import { download } from '@/services/api';
import { defineMutation } from '@/services/queries';

export const downloadMyData = (fileName: string): Promise<void> => download(fileName, 'GET /me/export');

export const useDeleteAccount = defineMutation('DELETE /me');
