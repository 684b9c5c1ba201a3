export type Unsubscribe = () => void;

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError?: (error: Error) => void;
}
