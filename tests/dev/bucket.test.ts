import { testBucketContract } from "@/tests/support/bucket-contract";

describe("the stand-in bucket", testBucketContract);
