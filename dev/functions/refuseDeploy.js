console.error('dev/functions accepts fake purchases and cannot be deployed. Use firebase.json.');
process.exitCode = 1;
