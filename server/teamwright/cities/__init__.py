"""City suggestions and the nearest city to a coordinate."""
