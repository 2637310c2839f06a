import 'expo-router/entry';
import { defineBackgroundTasks } from './src/platform/background-tasks';

defineBackgroundTasks();
