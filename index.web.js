import './dev/index.web';
