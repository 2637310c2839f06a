import 'expo-router/entry';
import { defineBackgroundTasks } from './background-tasks';

defineBackgroundTasks();
