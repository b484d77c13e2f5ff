export {createArticles} from './articles';
export {badges} from './badges';
export {exercises} from './exercises';
export {programs} from './programs';
export {routines} from './routines';
