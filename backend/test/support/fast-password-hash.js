// Runs bcrypt at its minimum cost in the process that imports it. It is JavaScript, so that a spawned server can.
import bcrypt from 'bcrypt';

const MIN_COST = 4;

const { hash } = bcrypt;
bcrypt.hash = (data) => hash(data, MIN_COST);
