// First, as the router requires: it sets up Fast Refresh in the browser.
import '@expo/metro-runtime';
import '@/features/shell/before-router';
import 'expo-router/entry';
