// Runs bcrypt at its minimum cost in this process. A server that a test spawns keeps the production cost.
import bcrypt from 'bcrypt';

const MIN_COST = 4;

const { hash } = bcrypt;
bcrypt.hash = (data) => hash(data, MIN_COST);
