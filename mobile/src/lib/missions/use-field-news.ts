import { useLocalQuery } from '../db/hooks';
import { FIELD_NEWS, raisedNews } from './field-news';

export const useFieldNews = () =>
  useLocalQuery({ topics: [FIELD_NEWS], key: [], read: raisedNews }).data ?? [];
