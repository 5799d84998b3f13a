import '@/features/shell/before-router';
import 'expo-router/entry';
